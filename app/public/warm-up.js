// The first use of Intl takes a tenth of the time to the first frame. Here it runs while the
// browser is still reading the app's script.
new Intl.NumberFormat(navigator.language);
