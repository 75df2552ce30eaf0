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

/* React Native's defaults. In a layer, they yield to every style that a component gives. */
@layer defaults {
  .box,
  .text,
  .icon {
    box-sizing: border-box;
    flex-shrink: 0;
    min-width: 0;
    min-height: 0;
    border: 0 solid black;
  }

  .box {
    display: flex;
    flex-direction: column;
    align-content: flex-start;
  }

  .button {
    align-items: stretch;
    margin: 0;
    padding: 0;
    background: none;
    cursor: pointer;
    touch-action: manipulation;
  }

  .button:active,
  .button:disabled {
    opacity: 0.6;
  }

  .button:disabled {
    cursor: default;
  }

  .text {
    display: inline;
    font-family:
      -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    font-weight: normal;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .one-line {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .few-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    max-width: 100%;
    overflow: clip;
  }

  .icon {
    font-family: MaterialDesignIcons;
    font-weight: normal;
    text-align: start;
    user-select: none;
  }
}
