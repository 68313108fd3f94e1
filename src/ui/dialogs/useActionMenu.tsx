import { useToolHost, type IconData } from '../../host/ToolHost';
import { Icon } from '../Icon';

export interface MenuAction {
  label: string;
  icon: IconData;
  onPress: () => void;
}

/** Returns a function that lists `actions` in a sheet and runs the chosen one. */
export function useActionMenu(title: string, actions: readonly MenuAction[]): () => void {
  const { requestChoice } = useToolHost();
  return function openMenu() {
    const options = actions.map((action) => ({
      value: action,
      label: action.label,
      leading: <Icon icon={action.icon} />,
    }));
    void requestChoice({ title, options }).then((action) => action?.onPress());
  };
}
