.panel {
  position: absolute;
  top: 0;
  left: calc(100% + 34px);
  display: grid;
  gap: 8px;
  width: 304px;
  max-height: 100%;
  overflow-y: auto;
  color: #081041;
  font: 12px/1.5 Poppins-Regular;

  @media (width < 760px) {
    display: none;
  }

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    padding: 10px 12px 12px;
    border-radius: 15px;
    background: #fff;
  }

  h2,
  p,
  ol {
    margin: 0;
  }

  h2 {
    font: 13px Poppins-SemiBold;
  }

  p,
  ol {
    color: #52577d;
    overflow-wrap: anywhere;
  }

  ol {
    padding-left: 22px;
  }

  [role='alert'] {
    color: #b3202a;
  }

  button,
  select,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    flex: 1;
    min-width: 0;
    height: 28px;
    padding: 0 8px;
    border: 1px solid #d9dcec;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: inherit;
  }

  button {
    border-color: transparent;
    background: #ebedf7;
    font-family: Poppins-Medium;
    cursor: pointer;

    &:hover:enabled {
      background: #d9dcec;
    }

    &:disabled {
      opacity: 0.45;
      cursor: default;
    }
  }

  .row {
    display: flex;
    align-items: center;
    gap: 6px;

    > span {
      flex: 0 0 68px;
    }
  }
}
