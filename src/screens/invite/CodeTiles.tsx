import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { spellInviteCode } from '../../domain/members/inviteCode';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';

interface CodeTilesProps {
  code: string;
  isExpired: boolean;
}

export function CodeTiles({ code, isExpired }: CodeTilesProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${isExpired ? 'Expired' : 'Your'} code: ${spellInviteCode(code)}`}
      className={`flex-row gap-1.5 ${isExpired ? 'opacity-40' : ''}`}
    >
      {[...code].map((character, index) => (
        <View
          key={index}
          className="min-h-[58px] flex-1 items-center justify-center rounded-iconButton bg-surfaceVariant"
        >
          <Text
            variant="code"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
