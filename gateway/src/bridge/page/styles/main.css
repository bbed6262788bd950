@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';
@import './tokens.css';
@import './layout.css';
@import './status.css';
@import './controls.css';
@import './chat.css';
