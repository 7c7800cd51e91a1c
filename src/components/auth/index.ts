export { AuthLayout } from './AuthLayout';
export { AuthPrompt } from './AuthPrompt';
export { CodeField } from './CodeField';
export { EmailField } from './EmailField';
export { GradedCard } from './GradedCard';
export { PasswordField } from './PasswordField';
export { SubmitSection } from './SubmitSection';
export { WelcomeArtwork } from './WelcomeArtwork';
