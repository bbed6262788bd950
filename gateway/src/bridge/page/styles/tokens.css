/* The day colours are the app's. Each text colour reaches a contrast of 4.5 on its grounds. */
:root {
  --band: #1565c0;
  --primary: #1565c0;
  --primary-text: #1565c0;
  --primary-tint: #e2ecf7;
  --secondary: #007c91;
  --page: #fff;
  --surface: #f5f5f5;
  --border: #e0e0e0;
  --outline: #8a8a8a;
  --ink: #212121;
  --muted: #616161;
  --inverse: #fff;
  --alarm: #d32f2f;
  --alarm-text: #b71c1c;
  --alarm-tint: #fae5e5;
  --warning: #f57c00;
  --warning-text: #a84300;
  --warning-tint: #feefdf;
  --caution: #ffca28;
  --good: #2e7d32;
  --good-text: #256829;
  --dialog: #2c2c2e;
  --dialog-secondary: #48484a;
}

/* Dark grounds: the night theme, and a dialog in either theme. */
:root[data-theme='night'],
dialog {
  color-scheme: dark;
  --page: #050607;
  --outline: #7a7a7a;
  --ink: var(--inverse);
  --primary-text: #6b9fd6;
  --alarm-text: #ef8a8a;
  --alarm-tint: #301111;
}

:root[data-theme='night'] {
  --band: #081a30;
  --primary: #123a68;
  --primary-tint: #0d1d31;
  --secondary: #053b45;
  --surface: #111315;
  --border: #272a2e;
  --muted: #898e94;
  --inverse: #b9bdc2;
  --alarm: #771616;
  --warning: #653200;
  --warning-text: #cf8c45;
  --warning-tint: #241505;
  --caution: #514000;
  --good: #163f19;
  --good-text: #68a86c;
  --dialog: #17191c;
  --dialog-secondary: #2b2e32;
}
