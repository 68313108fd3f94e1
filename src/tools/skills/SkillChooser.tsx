import type { ReactNode } from 'react';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { Grid } from '../../ui/Grid';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { useKnownSkills } from '../../features/skills/useKnownSkills';
import { getSkillName, SKILL_GRID_ORDER } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { Banner } from '../../ui/Banner';
import { Fill } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MIN_TILE_WIDTH = 130;

export function SkillChooser({ isSkillUnknown }: { isSkillUnknown: boolean }): ReactNode {
  const { navigateToTool, contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const skills = useKnownSkills();
  const regularColumnCount = Math.min(Math.floor(contentSize.width / MIN_TILE_WIDTH), 4);
  return (
    <Screen>
      <ScrollBody>
        {isSkillUnknown && <Banner tone="warning" message="Skill not found. Choose one below." />}
        {!isCompact && <PlayerPicker />}
        <Grid columnCount={isCompact ? 6 : regularColumnCount}>
          {SKILL_GRID_ORDER.map((skillId) => {
            const level = skills[skillId]?.level;
            return (
              <Touchable
                key={skillId}
                aria-label={getSkillName(skillId) + (level ? `, level ${level}` : '')}
                onPress={() => navigateToTool({ toolId: 'skills', params: { skillId } })}
                style={styles.tile}
              >
                <SkillIcon skillId={skillId} size={isCompact && level ? 22 : 32} />
                {isCompact ? (
                  level && <Text variant="smallStrong">{level}</Text>
                ) : (
                  <Fill>
                    <Text
                      variant="caption"
                      color={level ? 'textMuted' : 'text'}
                      numberOfLines={1}
                      adjustsFontSizeToFit
                      maxFontSizeMultiplier={1.6}
                    >
                      {getSkillName(skillId)}
                    </Text>
                    {level && (
                      <Text variant="figure" maxFontSizeMultiplier={1.4}>
                        {level}
                      </Text>
                    )}
                  </Fill>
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
    paddingLeft: isCompact ? 0 : 6,
    paddingVertical: isCompact ? 0 : SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isCompact ? 2 : SPACING.xs + 2,
    borderRadius: isCompact ? RADIUS.small : RADIUS.card,
    backgroundColor: cardColor,
  },
}));
