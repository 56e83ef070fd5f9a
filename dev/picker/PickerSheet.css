.picker {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: calc(100% - var(--inset-top) - 12px);
  margin: auto 0 0;
  padding: 0 16px calc(var(--inset-bottom) + 20px);
  border: 0;
  border-radius: 28px 28px 0 0;
  background: #1c1c1e;
  color: inherit;
  animation: show-picker 220ms ease-out;

  &::backdrop {
    background: rgb(0 0 0 / 55%);
  }
  header {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    height: 64px;
    > :first-child {
      justify-self: start;
    }
    > :last-child {
      justify-self: end;
      font-weight: 600;
    }
  }
  h1 {
    margin: 0;
    font-size: 17px;
    font-weight: 600;
  }
  h2 {
    margin: 0 4px;
    font-size: 20px;
    letter-spacing: -0.4px;
  }
  button {
    min-height: 44px;
    padding: 0 4px;
    border: 0;
    outline: 0;
    background: none;
    color: #409cff;
    font: inherit;
    font-size: 16px;
    cursor: pointer;
    &:active {
      opacity: 0.6;
    }
    &:disabled {
      color: #636366;
      cursor: default;
    }
  }
  .computer-row {
    position: relative;
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 52px;
    padding: 0 18px 0 16px;
    border-radius: 14px;
    background: #2c2c2e;
    font-size: 16px;
    &:hover,
    &:focus-within {
      background: #3a3a3c;
    }
    &::after {
      content: "";
      width: 7px;
      height: 7px;
      border: solid #8e8e93;
      border-width: 2px 2px 0 0;
      rotate: 45deg;
    }
    input {
      position: absolute;
      inset: 0;
      opacity: 0;
      cursor: pointer;
    }
  }
  .samples-heading {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 44px;
    margin: 14px 0 4px;
  }
  .samples {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 14px 8px;
  }
  .sample {
    overflow: hidden;
    color: #aeaeb2;
    font-size: 11px;
    text-align: center;
    text-overflow: ellipsis;
    white-space: nowrap;
    cursor: pointer;
  }
  .sample-preview {
    display: grid;
    place-items: end;
    aspect-ratio: 1;
    margin-bottom: 6px;
    border-radius: 10px;
    background: #2c2c2e center / cover;
  }
  [type="checkbox"] {
    appearance: none;
    display: grid;
    place-items: center;
    width: 24px;
    height: 24px;
    margin: 7px;
    border: 1.5px solid #fff;
    border-radius: 50%;
    background: rgb(0 0 0 / 20%);
    &:checked {
      background: #0a84ff;
    }
    &:checked::after {
      content: "";
      width: 4px;
      height: 9px;
      margin-top: -2px;
      border: solid #fff;
      border-width: 0 2px 2px 0;
      rotate: 45deg;
    }
  }
}

@keyframes show-picker {
  from {
    translate: 0 100%;
  }
}
