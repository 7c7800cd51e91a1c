import { useServices } from '../../contexts';
import { ApiError } from '../../services';

/** Returns a function that gives the text to show for an error, and reports an unexpected one. */
export function useErrorDescriber(): (error: unknown) => string {
  const { reportError } = useServices();
  return error => {
    if (error instanceof ApiError) {
      return error.message;
    }
    reportError(error);
    return 'Something went wrong. Please try again.';
  };
}
