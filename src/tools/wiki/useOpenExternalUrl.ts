import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';

/** Returns a function that hands a URL to the system's browser. */
export function useOpenExternalUrl(): (url: string) => void {
  const { device } = useServices();
  const { showToast } = useToolHost();
  return (url) => {
    device.openExternalUrl(url).catch(() => showToast({ message: 'No app could open the link.' }));
  };
}
