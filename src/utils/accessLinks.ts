/** A link from an invite or password reset mail. */
export interface AccessLink {
  kind: 'invite' | 'reset';
  token: string;
}

const LINK_PATTERN = /\/(invite|reset-password)\/?[#?]token=([\w-]{43})(?![\w-])/;

/** Finds a link in a URL of any scheme, or in pasted text. Only the token is used, never the host. */
export function parseAccessLink(text: string): AccessLink | undefined {
  const [, path, token] = LINK_PATTERN.exec(text) ?? [];
  return token ? { kind: path === 'invite' ? 'invite' : 'reset', token } : undefined;
}
