.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: clamp(24px, 6vw, 88px);
  background: radial-gradient(circle at 40% 45%, #232120, #0c0c0c 70%);

  main {
    position: relative;
    flex: none;
  }
  iframe {
    position: absolute;
    top: 50%;
    left: 50%;
    border: 0;
    border-radius: 44px;
    background: #000;
    box-shadow:
      0 0 0 1px #1c1c1c,
      0 0 0 9px #050505,
      0 0 0 11px #48464a,
      0 30px 90px #000;
    &[data-background="true"] {
      filter: brightness(0.35);
      pointer-events: none;
    }
  }
  aside {
    box-sizing: border-box;
    width: 340px;
    padding: 20px 0;
    overflow-y: auto;
    align-content: safe center;
    font-size: 13px;
  }
  h1 {
    margin: 0;
    font-size: 22px;
    letter-spacing: -0.6px;
  }
  p {
    margin: 4px 0 0;
    color: #a7a7a7;
    font-size: 12px;
  }
  h2 {
    margin: 18px 12px 7px;
    color: #8c8c8c;
    font-size: 11px;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  .control-group {
    border: 1px solid #2a2a2a;
    border-radius: 14px;
    background: #161616;
  }
  .control {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 4px;
    height: 38px;
    padding: 0 8px 0 12px;
    + .control {
      border-top: 1px solid #232323;
    }
    span {
      flex: 1;
    }
  }
  button {
    height: 26px;
    padding: 0 9px;
    border: 0;
    border-radius: 7px;
    background: #272727;
    color: #d8d8d8;
    font: inherit;
    font-size: 12px;
    font-weight: 500;
    cursor: pointer;
    &:hover {
      background: #343434;
    }
    &[aria-pressed="true"] {
      background: #ffaa0026;
      color: #ffaa00;
    }
  }
  input {
    appearance: none;
    width: 36px;
    height: 20px;
    margin: 0;
    padding: 3px;
    border-radius: 7px;
    background: #343434;
    cursor: pointer;
    &::before {
      content: "";
      display: block;
      width: 14px;
      height: 14px;
      border-radius: 4px;
      background: #a7a7a7;
      transition: translate 120ms;
    }
    &:checked {
      background: #ffaa00;
    }
    &:checked::before {
      translate: 16px;
      background: #171000;
    }
  }
}
