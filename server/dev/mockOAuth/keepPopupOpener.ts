import type { RequestHandler } from 'express';
import onHeaders from 'on-headers';

/**
 * The browser preview signs in through a popup, which reports back through `window.opener`.
 * Helmet's Cross-Origin-Opener-Policy header would clear that reference.
 */
export const keepPopupOpener: RequestHandler = (_request, response, next) => {
  onHeaders(response, () => response.removeHeader('Cross-Origin-Opener-Policy'));
  next();
};
