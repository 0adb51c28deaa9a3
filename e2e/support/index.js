export { expect } from '@playwright/test';
export * from './camera';
export * from './device';
export * from './fixtures';
export * from './server';
export * from './purchase';
