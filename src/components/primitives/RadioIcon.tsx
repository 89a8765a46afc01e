import type {ReactElement} from 'react';
import {Icon} from './Icon';

export function RadioIcon({isSelected}: {isSelected: boolean}): ReactElement {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={22}
      color={isSelected ? 'accentText' : 'textSubtle'}
    />
  );
}
