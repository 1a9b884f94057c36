import type {ReactElement} from 'react';
import {AppText} from '../../../shared/components/ui/AppText';
import {colors} from '../../../theme';

interface FootnoteProps {
  children: string;
}

export function Footnote({children}: FootnoteProps): ReactElement {
  return (
    <AppText variant="detail" color={colors.secondaryText}>
      {children}
    </AppText>
  );
}
