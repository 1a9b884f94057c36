import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Touchable} from '../../../../shared/components/ui/Touchable';
import type {IndexExplanation} from '../../hooks/useIndexExplanation';
import {ExplanationBottomSheet} from './ExplanationBottomSheet';

interface ExplanationButtonProps {
  explanation: IndexExplanation;
  children: ReactNode;
}

/** Makes the figure of an index open its calculation. */
export function ExplanationButton({explanation, children}: ExplanationButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${explanation.title}: ${explanation.valueText}`}
        accessibilityHint={t('dashboard.explanations.hint')}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <ExplanationBottomSheet explanation={explanation} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
