import { cleanupAsync } from '@testing-library/react-native/pure';

// Jest loads this file first. The library's own hook lets timers fire outside `act` before it
// unmounts, and navigators and lists set state from timers.
afterEach(cleanupAsync);
