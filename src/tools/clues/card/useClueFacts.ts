import { useMemo } from 'react';
import { useContent } from '../../../features/content/content';
import { fairyRingsContent } from '../../../features/fairyRings/fairyRings';
import { createMapPlaces } from '../../../features/map/mapPlaces';
import type { MapMarker } from '../../../features/map/mapMarker';
import type { Clue } from '../../../game/clue';
import { useSingleton } from '../../../services/runtime';
import type { ClueFact } from './ClueFact';
import { listLocationFacts } from './locationFacts';
import { listActionFacts, listEnemyFacts, listRequirementFacts } from './requirementFacts';
import { listFairyRingFacts, listRouteFacts } from './travelFacts';

interface ClueFacts {
  /** What the player needs in order to finish the step. */
  mainFacts: ClueFact[];
  /** The location and the teleports. */
  travelFacts: ClueFact[];
  /** Empty for a clue without one fixed square. */
  markers: MapMarker[];
}

export function useClueFacts(clue: Clue): ClueFacts {
  const rings = useContent(fairyRingsContent).records;
  const mapPlaces = useSingleton(createMapPlaces);
  return useMemo(() => {
    const knownRingFacts = clue.fairyRing === undefined ? [] : listFairyRingFacts(clue, rings);
    const stepFacts = [...listRequirementFacts(clue), ...listEnemyFacts(clue)];
    const point = clue.location?.point;
    const routeFacts = listRouteFacts(clue, rings, mapPlaces);
    const locationFacts = listLocationFacts(clue);
    // Without details, the location only repeats the solution.
    const isLocationFirst =
      clue.location?.detail !== undefined || clue.otherLocations !== undefined;
    return {
      mainFacts: [...listActionFacts(clue), ...knownRingFacts, ...stepFacts],
      travelFacts: isLocationFirst
        ? [...locationFacts, ...routeFacts]
        : [...routeFacts, ...locationFacts],
      markers: point ? [{ point }] : [],
    };
  }, [clue, rings, mapPlaces]);
}
