import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import type { ToolDescriptor } from './ToolDescriptor';
import { TOOL_GROUPS } from './toolRegistry';

export function ToolIcon({ tool, size }: { tool: ToolDescriptor; size: number }): ReactNode {
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Icon
        icon={tool.icon}
        size={size * (tool.iconScale ?? 1)}
        color={TOOL_GROUPS[tool.group].color}
      />
    </View>
  );
}
