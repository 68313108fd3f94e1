import type { ReactNode } from 'react';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { Grid } from '../../ui/Grid';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { useKnownSkills } from '../../features/skills/useKnownSkills';
import { MAX_LEVEL } from '../../game/experience';
import { getSkillName, SKILL_GRID_ORDER } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { useHasStackedLayout, useScaledContentSize } from '../../ui/adaptiveLayout';
import { Banner } from '../../ui/Banner';
import { Row } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const SIX_COLUMN_MIN_WIDTH = 600;

/** Three or six columns keep the order of the game's skills tab. Only large text needs two. */
function useColumnCount(): number {
  const { isCompact } = useTheme();
  const { width } = useScaledContentSize();
  const hasStackedLayout = useHasStackedLayout();
  if (isCompact || width >= SIX_COLUMN_MIN_WIDTH) return 6;
  return hasStackedLayout ? 2 : 3;
}

export function SkillChooser({ isSkillUnknown }: { isSkillUnknown: boolean }): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const skills = useKnownSkills();
  const columnCount = useColumnCount();
  return (
    <Screen>
      <ScrollBody>
        {isSkillUnknown && <Banner tone="warning" message="Skill not found. Choose one below." />}
        {!isCompact && <PlayerPicker />}
        <Grid columnCount={columnCount}>
          {SKILL_GRID_ORDER.map((skillId) => {
            const level = skills[skillId]?.level;
            return (
              <Touchable
                key={skillId}
                aria-label={getSkillName(skillId) + (level ? `, level ${level}` : '')}
                onPress={() => navigateToTool({ toolId: 'skills', params: { skillId } })}
                style={styles.tile}
              >
                <Row gap={isCompact ? 2 : SPACING.sm}>
                  <SkillIcon skillId={skillId} size={isCompact && level ? 22 : 32} />
                  {level && (
                    <Text
                      variant={isCompact ? 'smallStrong' : 'figure'}
                      color={level >= MAX_LEVEL ? 'accent' : 'text'}
                      maxFontSizeMultiplier={1.4}
                    >
                      {level}
                    </Text>
                  )}
                </Row>
                {!isCompact && (
                  <Text
                    variant="caption"
                    color={level ? 'textMuted' : 'text'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.6}
                  >
                    {getSkillName(skillId)}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </Grid>
        {isCompact && <PlayerPicker />}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ cardColor, isCompact }) => ({
  tile: {
    minHeight: isCompact ? 44 : 60,
    paddingVertical: isCompact ? 0 : SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: isCompact ? RADIUS.small : RADIUS.card,
    backgroundColor: cardColor,
  },
}));
