import { ManualPairingCodeCodec, QrPairingCodeCodec, VendorId } from '@matter/types';

// Matter's public test values.
const PASSCODE = 20202021;
const VENDOR_ID = 0xfff1;
const PRODUCT_ID = 0x8000;
const BLUETOOTH_DISCOVERY = 2;

export interface MatterCodes {
  typedCode: string;
  qrCode: string;
}

export function createMatterCodes(discriminator: number): MatterCodes {
  const fields = { discriminator, passcode: PASSCODE, flowType: 0 };
  return {
    typedCode: ManualPairingCodeCodec.encode(fields),
    qrCode: QrPairingCodeCodec.encode([
      {
        ...fields,
        version: 0,
        vendorId: VendorId(VENDOR_ID),
        productId: PRODUCT_ID,
        discoveryCapabilities: BLUETOOTH_DISCOVERY,
      },
    ]),
  };
}
