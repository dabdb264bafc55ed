const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;

export type Outcome = { address: string; fault?: never } | { fault: string; address?: never };

function parse(text: string) {
  try {
    return new URL(HAS_SCHEME.test(text) ? text : `https://${text}`);
  } catch {
    return undefined;
  }
}

/** The one spelling of an address that was typed, or copied from a browser. */
export function readTypedAddress(typed: string): Outcome {
  const text = typed.trim();
  if (!text) return { fault: "Enter your server's address." };

  const url = /\s/.test(text) ? undefined : parse(text);
  if (!url) return { fault: 'That is not an address. It looks like board.example.org.' };
  if (url.protocol !== 'https:') {
    return { fault: 'The address must start with https, so that your places stay private.' };
  }
  if (url.username || url.password) return { fault: 'Leave out the name and password.' };
  return { address: url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '') };
}
