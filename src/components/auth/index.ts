export { AuthLayout } from './AuthLayout';
export { AuthPrompt } from './AuthPrompt';
export { CodeField } from './CodeField';
export { EmailField } from './EmailField';
export { GradedCard } from './GradedCard';
export { PasswordField } from './PasswordField';
export { WelcomeArtwork } from './WelcomeArtwork';
