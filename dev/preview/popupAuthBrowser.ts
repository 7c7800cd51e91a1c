import type { AuthBrowser } from '../../src/services';

const CLOSE_POLL_INTERVAL_MS = 500;

/** Opens the consent page in a popup, whose last page posts its query string to this window. */
export const popupAuthBrowser: AuthBrowser = {
  openAuthorization(authorizationUrl) {
    const url = new URL(authorizationUrl);
    url.searchParams.set('preview_origin', window.location.origin);
    const popup = window.open(url, 'authorization', 'width=420,height=720');

    return new Promise(resolve => {
      const closePollTimer = setInterval(() => {
        if (!popup || popup.closed) {
          finishAuthorization(null);
        }
      }, CLOSE_POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);

      function handleMessage(event: MessageEvent<string>) {
        if (event.source === popup) {
          finishAuthorization(`goingtwice://marketplace${event.data}`);
        }
      }

      function finishAuthorization(resultUrl: string | null) {
        clearInterval(closePollTimer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(resultUrl);
      }
    });
  },
};
