// React Native sets this at start-up and the Jest preset does not. Without it, expo-router binds its
// imperative router in a passive effect, after the root layout's. Import it before expo-router.
Object.defineProperty(navigator, 'product', { value: 'ReactNative' });
