<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tillway dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./console.tsx"></script>
  </body>
</html>
