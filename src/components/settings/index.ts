export { AboutSection } from './AboutSection';
export { AccountSection } from './AccountSection';
export { HelpSection } from './HelpSection';
export { MarketplaceSection } from './MarketplaceSection';
