// The app's scanner stand-in imports this file, so it must not import Node modules.

interface DemoBarcode {
  barcode: string;
  label: string;
}

export const barcodes = {
  headphones: '4006381333931',
  camera: '9523477127823',
  controller: '9521619730696',
  teapot: '9525916824836',
  onlyInUk: '9527694732365',
  outOfStock: '9523312298381',
  withoutHistory: '9522584099290',
  unknown: '5901234123457',
} as const;

export const demoBarcodes: DemoBarcode[] = [
  { barcode: barcodes.headphones, label: 'Norvik Aura 700 Wireless Headphones' },
  { barcode: barcodes.camera, label: 'Lumora Z50 Mirrorless Camera Kit' },
  { barcode: barcodes.controller, label: 'Kestrel Pro Wireless Controller' },
  { barcode: barcodes.teapot, label: 'Ostra Cast Iron Teapot 1.2 l' },
  { barcode: barcodes.unknown, label: 'Unknown product' },
];
