import userSearchIcon from '@iconify-icons/lucide/user-round-search';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Player } from '../../features/player/player';
import { QueryFallback } from '../../features/query/QueryFallback';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { SKILL_GRID_ORDER } from '../../game/skills';
import { isServiceError } from '../../services/ServiceError';
import { EmptyState } from '../../ui/EmptyState';
import { Fill, Row } from '../../ui/layout';
import { ScrollBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonPanes } from '../../ui/Skeleton';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useSkillColumnCount } from './SkillGrid';

interface HiscoresFallbackProps {
  player: Player;
  query: UseQueryResult;
  onSelect: (player: Player) => void;
}

function SkeletonTabBar(): ReactNode {
  const { touchSize } = useTheme();
  return (
    <View style={{ borderRadius: RADIUS.pill, overflow: 'hidden' }}>
      <SkeletonBlock height={touchSize} />
    </View>
  );
}

function HiscoresSkeleton(): ReactNode {
  const { isCompact, touchSize } = useTheme();
  const columnCount = useSkillColumnCount();
  // A window's name field takes the room of one row.
  const rowCount = isCompact ? 3 : SKILL_GRID_ORDER.length / columnCount;
  return (
    <Skeleton>
      <SkeletonPanes summary={!isCompact && <SkeletonBlock height={124} />}>
        {!isCompact && <SkeletonTabBar />}
        <View style={{ gap: SPACING.xs }}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <Row key={rowIndex} gap={SPACING.xs}>
              {Array.from({ length: columnCount }, (_, columnIndex) => (
                <Fill key={columnIndex}>
                  <SkeletonBlock height={touchSize} />
                </Fill>
              ))}
            </Row>
          ))}
        </View>
      </SkeletonPanes>
    </Skeleton>
  );
}

function PlayerNotFound({ player, onSelect }: HiscoresFallbackProps): ReactNode {
  const isNormalMode = player.mode === 'normal';
  const tryNormalMode = (): void => onSelect({ ...player, mode: 'normal' });
  return (
    <EmptyState
      icon={userSearchIcon}
      title="Player not found in this mode"
      message={
        isNormalMode
          ? `Check the spelling of “${player.name}”. A new or renamed account can take a while to appear.`
          : `“${player.name}” isn’t on the ${GAME_MODE_NAMES[player.mode]} hiscores.`
      }
      action={isNormalMode ? undefined : { label: 'Try Normal', onPress: tryNormalMode }}
    />
  );
}

/** The loading, not-found, unavailable or offline state of a lookup without data. */
export function HiscoresFallback(props: HiscoresFallbackProps): ReactNode {
  const { query } = props;
  return (
    <ScrollBody>
      {isServiceError(query.error, 'notFound') ? (
        <PlayerNotFound {...props} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle="Hiscores unavailable"
          skeleton={<HiscoresSkeleton />}
        />
      )}
    </ScrollBody>
  );
}
