.map.leaflet-container {
  flex: 1;
  isolation: isolate;
  background: #0a0e1b;
  font-family: Manrope-Medium, sans-serif;
  user-select: none;
  outline-offset: -2px;
}
.map .leaflet-bottom {
  bottom: var(--bottom-inset);
}
.map.leaflet-container .leaflet-control-attribution {
  max-width: 290px;
  margin: 0 72px 4px 8px;
  padding: 2px 6px;
  border-radius: 8px;
  background: #0e1322d9;
  color: #8a91ad;
  font-size: 8px;
  line-height: 10px;
  pointer-events: none;
}
.map img.leaflet-marker-icon:active {
  opacity: 0.7;
}
.map-name {
  color: #8a91ad;
  font:
    10px/14px Manrope-Bold,
    sans-serif;
  letter-spacing: 0.8px;
  text-align: center;
  text-shadow:
    0 0 3px #0e1322,
    0 0 6px #0e1322;
  text-transform: uppercase;
}
.map-position {
  box-sizing: border-box;
  border: 3px solid #f5f3ee;
  border-radius: 50%;
  background: #3d8bff;
  box-shadow: 0 0 0 9px #3d8bff40;
}
