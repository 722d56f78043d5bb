import type { ReactElement } from 'react';
import type { CashMovement } from '../../domain/register/cashMovement';
import { Card } from '../ui/Card';
import { MovementRow } from './MovementRow';

export function MovementList({ movements }: { movements: CashMovement[] }): ReactElement {
  return (
    <Card variant="list">
      {movements.map(movement => (
        <MovementRow key={movement.id} movement={movement} />
      ))}
    </Card>
  );
}
