<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tillway</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* A phone draws no focus outline, tap highlight or permanent scroll bar. */
      * {
        outline: none;
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      /*
       * A phone keeps the layout and scroll position of a covered screen. The web stack removes
       * them, so that a list would measure its rows as 0 high and keep mounting more.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
