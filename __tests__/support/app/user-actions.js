import { fireEvent, screen } from '@testing-library/react-native';

// A role query walks the whole tree, so frequent polling would starve the app of CPU.
const ROLE_QUERY_INTERVAL_MS = 150;

/** Waits until the control named `name` is enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(
    await screen.findByRole(
      role,
      { name, disabled: false },
      { interval: ROLE_QUERY_INTERVAL_MS },
    ),
  );
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens an applicant from the Applicants list and waits for its Documents tab. */
export async function openApplicant(fullName = 'Priya Raman') {
  fireEvent.press(await screen.findByText(fullName));
  await screen.findByText('Evidence checklist');
}

/** From the Documents tab, picks `files` on `device` and queues them. */
export async function uploadFiles(device, files, sourceLabel = 'Choose files') {
  await pressControl('Upload');
  device.selectFiles(files);
  await pressControl(sourceLabel);
  await pressControl(new RegExp(`^Upload ${files.length} files?$`));
}
