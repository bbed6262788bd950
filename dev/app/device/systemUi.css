.notification-tray,
.system-dialog {
  font:
    14px/20px Roboto-Regular,
    sans-serif;
  color: #1b1b1f;

  button {
    min-width: 44px;
    min-height: 44px;
    padding: 8px 12px;
    border: 0;
    font: inherit;
    color: inherit;
    background: none;
    cursor: pointer;
  }

  strong,
  h2 {
    display: block;
    margin: 0;
    font-family: Roboto-Medium, sans-serif;
    font-weight: normal;
  }
}

.notification-tray {
  display: grid;
  gap: 4px;
  max-height: 150px;
  padding: 8px;
  overflow-y: auto;
  background: #1c1c1e;
}

.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  border-radius: 16px;
  background: #eef0f6;

  > :first-child {
    text-align: start;
    overflow-wrap: anywhere;
  }
}

.system-dialog {
  width: 280px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: #eef0f6;

  h2 {
    font-size: 18px;
    line-height: 24px;
  }

  p {
    max-height: 50vh;
    overflow-y: auto;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  form {
    display: grid;
    gap: 4px;
  }

  button {
    border-radius: 12px;
    background: #d3e0fb;
  }
}
