import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from './Card';

/** A Card with a divider between each pair of children. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card padded={false} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
