:root {
  --inset-top: 0px;
  --inset-bottom: 0px;
}
[data-insets="ios"] {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
[data-insets="android"] {
  --inset-top: 28px;
  --inset-bottom: 20px;
}

/* env() cannot be set, so this overrides the element that SafeAreaProvider measures it with. */
body > div[style*="safe-area-inset"] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator,
.system-banner {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}
[data-insets="none"] :is(.status-bar, .home-indicator) {
  display: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  display: grid;
  grid-template-columns: 1fr 126px 1fr;
  place-items: center;
  &::before {
    content: "9:41";
    font-size: 15px;
    font-weight: 600;
  }
  .cutout {
    width: 104px;
    height: 28px;
    border-radius: 14px;
    background: #000;
    box-shadow: 0 0 0 1px #161616;
  }
  .battery {
    width: 20px;
    height: 8px;
    padding: 1px;
    border: 1px solid #808080;
    border-radius: 4px;
    background: #f5f5f5 content-box;
  }
}
[data-insets="android"] .status-bar {
  &::before {
    font-size: 13px;
  }
  .cutout {
    width: 14px;
    height: 14px;
  }
}

.home-indicator {
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: #f5f5f5;
}

.system-banner {
  inset: calc(var(--inset-top) + 8px) 12px auto;
  padding: 14px 18px;
  border-radius: 20px;
  background: #2c2c2e;
  font-size: 13px;
  animation: show-banner 3.5s both;
  &::before {
    content: attr(data-text);
  }
}
@keyframes show-banner {
  0%,
  100% {
    opacity: 0;
    translate: 0 -16px;
  }
  8%,
  92% {
    opacity: 1;
    translate: 0;
  }
}
