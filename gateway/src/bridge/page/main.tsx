import { render } from 'preact';
import { BridgePage } from './BridgePage';
import { applyStoredTheme } from './hooks/useNightMode';

// Before the first paint, so that a reload at night does not flash white.
applyStoredTheme();
document.addEventListener('DOMContentLoaded', () => render(<BridgePage />, document.body));
