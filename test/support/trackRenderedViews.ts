import { screen } from '@testing-library/react-native';

function listViews() {
  return screen.container.queryAll(() => true);
}

/** Returns a function that lists the views rendered since this call. */
export function trackRenderedViews() {
  // React gives a view a new props object exactly when it renders it again.
  const previousProps = new Set(listViews().map(({ props }) => props));
  return () => listViews().filter(({ props }) => !previousProps.has(props));
}
