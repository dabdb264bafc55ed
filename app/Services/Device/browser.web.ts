// expo-web-browser would open a pop-up that keeps a handle on the board.
export const openPage = (url: string) => void window.open(url, '_blank', 'noopener,noreferrer');
