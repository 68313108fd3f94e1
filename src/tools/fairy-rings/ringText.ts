import type { FairyRing, FairyRingRequirement } from '../../features/fairyRings/fairyRings';

export const NETWORK_REQUIREMENTS_TEXT =
  'Every ring needs progress in Fairytale II - Cure a Queen, and a wielded dramen or lunar staff. The Lumbridge & Draynor elite diary removes the need for a staff.';

function describeRequirement(requirement: FairyRingRequirement): string {
  switch (requirement.type) {
    case 'quest':
      return requirement.state === 'completed'
        ? requirement.name
        : `progress in ${requirement.name}`;
    case 'construction':
      return `${requirement.level} Construction`;
    case 'visit':
      return `a visit to ${requirement.name}`;
  }
}

/** "Needs Regicide", or an empty string. */
export function describeRequirements({ requirements = [] }: FairyRing): string {
  return requirements.length === 0
    ? ''
    : `Needs ${requirements.map(describeRequirement).join(' and ')}`;
}

/** The tags that add something to the name. */
export function describeTags({ name, tags = [] }: FairyRing): string {
  return tags.filter((tag) => !name.toLowerCase().includes(tag.toLowerCase())).join(', ');
}
