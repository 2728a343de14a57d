import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
