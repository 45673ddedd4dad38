import { AppNavigator } from '../../../src/navigation/AppNavigator';

function listScreenProps({ props }) {
  return props.children ? props.children.flatMap(listScreenProps) : [props];
}

// ESLint checks neither the path nor the export name of a `require` call.
test.each(listScreenProps(AppNavigator()).filter(props => props.getComponent))(
  'the $name route loads a component',
  ({ getComponent }) => {
    expect(getComponent()).toBeInstanceOf(Function);
  },
);
