// A phone build embeds the fonts (see app.config.ts), so there is nothing to load.
export const loadFonts = () => undefined;
