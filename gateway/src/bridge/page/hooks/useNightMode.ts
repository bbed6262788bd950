import { useState } from 'preact/hooks';

const THEME_STORAGE_KEY = 'headland.bridgeTheme';

const getStoredTheme = (): string => localStorage.getItem(THEME_STORAGE_KEY) ?? 'day';

export const applyStoredTheme = (): void => {
  document.documentElement.dataset.theme = getStoredTheme();
};

/** A bright screen spoils the watch's night vision, so the page can be dimmed. */
export const useNightMode = () => {
  const [isNight, setIsNight] = useState(getStoredTheme() === 'night');
  const toggleNight = () => {
    localStorage.setItem(THEME_STORAGE_KEY, isNight ? 'day' : 'night');
    applyStoredTheme();
    setIsNight(!isNight);
  };
  return { isNight, toggleNight };
};
