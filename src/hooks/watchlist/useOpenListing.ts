import { useServices, useToast } from '../../contexts';

export function useOpenListing(): (listingUrl: string) => void {
  const { linkHandler } = useServices().adapters;
  const { showToast } = useToast();

  function showError() {
    showToast({
      message: 'This listing cannot be opened.',
      detail: 'Find it in your watchlist on eBay.',
    });
  }

  return listingUrl => {
    if (listingUrl === '') {
      showError();
    } else {
      linkHandler.openExternalUrl(listingUrl).catch(showError);
    }
  };
}
