export {
  buildItemLink,
  isAuthorizationLink,
  parseItemLink,
  readQueryParameter,
} from './deepLinks';
export { createRequestedItem } from './requestedItem';
