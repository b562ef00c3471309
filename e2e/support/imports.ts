const SPREADSHEET = `Deal tracker 2025

Startup;URL;Industry;Stage;Raising;Status;Owner;Date added;Met at
Fernwood;fernwood.example;Climate;Seed;1.500.000,00 €;Inbound;;03/04/2025;Slush
Oakline Robotics;oakline.example;Industrial;Series A;$2.5M;Due diligence;Sam;05/06/2025;Referral
Marlin Health;marlin.example;Health;Pre-seed;about a million;Parked;;07/08/2025;Demo day
FERNWOOD Inc.;www.fernwood.example;Climate;Seed;N/A;Inbound;;09/10/2025;
`;

export async function chooseSpreadsheet(page, content = SPREADSHEET) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a file'}).click();
  const file = {name: 'Pipeline 2025.csv', mimeType: 'text/csv', buffer: Buffer.from(content)};
  await (await fileChooser).setFiles(file);
}
