.camera-image {
  position: absolute;
  inset: 0;
  background: radial-gradient(ellipse at 50% 48%, #4b4957, #24232b 55%, #121216);
}
.camera-image[data-torch='true'] {
  filter: brightness(1.4);
}

/* Between the Scanner's header and its frame. */
.camera-samples {
  position: fixed;
  top: calc(68px + env(safe-area-inset-top));
  left: env(safe-area-inset-left);
  right: 0;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px;
  padding: 0 4px;
  overflow: auto;
  pointer-events: none;
}
.camera-samples button {
  flex: 0 0 66px;
  min-width: 0;
  height: 44px;
  padding: 18px 0 2px;
  border: 0;
  border-radius: 8px;
  background: repeating-linear-gradient(
      90deg,
      #191919 0 2px,
      #fff 2px 3px,
      #191919 3px 4px,
      #fff 4px 7px,
      #191919 7px 10px,
      #fff 10px 11px
    )
    50% 7px / 43px 14px no-repeat #fff;
  color: #191919;
  font: 10px/16px Poppins-Medium;
  white-space: nowrap;
  overflow: hidden;
  text-overflow: ellipsis;
  cursor: pointer;
  pointer-events: auto;
}
.camera-samples button:active {
  opacity: 0.7;
}

/* A short window has no room above the frame, so the samples move to its left. */
@media (max-height: 500px) {
  .camera-samples {
    right: auto;
    display: grid;
    grid-template-columns: repeat(3, 64px);
  }
}
