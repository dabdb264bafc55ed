export const item = ({
  title = 'A story',
  link = `https://news.example/${encodeURIComponent(title).slice(0, 40)}`,
  date = 'Mon, 06 Jul 2026 09:00:00 GMT',
} = {}) =>
  `<item><title>${title}</title><link>${link}</link>${date && `<pubDate>${date}</pubDate>`}</item>`;

export const rss = (...items) =>
  `<rss version="2.0"><channel><title>Example</title><link>/</link>${items.join('')}</channel></rss>`;
