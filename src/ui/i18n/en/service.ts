export const service = {
  call: 'Call {{phone}}',
  empty: {
    title: 'No installation here yet',
    message: 'Its warranty, documents and service will be here. Already fitted? Call us to add it.',
    refresh: 'Check again',
  },
  unverified: {
    title: 'Confirm your email first',
    message:
      'Your installation and its documents are private. Open the link that we sent to {{email}} to see them.',
    resend: 'Send the link again',
  },
  emergency: {
    title: 'Cannot wait?',
    message: 'Emergency line: {{phone}}',
    call: 'Call',
  },
  installation: {
    title: 'My installation',
    others: 'Other installations',
    openHint: 'Opens the equipment and documents',
    installedOn: 'Installed {{date}}',
    warranty: 'Warranty',
    warrantyUntil: 'until {{date}}',
    warrantyEnded: 'ended {{date}}',
    types: {
      heat_pump: 'Heat pump',
      pv: 'Solar',
      ac: 'Air conditioning',
      heating: 'Heating and hot water',
      combined: 'Heat pump and\u00A0solar',
    },
  },
  equipment: {
    title: 'Equipment',
    serialNumber: 'Serial no. {{number}}',
  },
  documents: {
    title: 'Documents',
    pdf: 'PDF',
    image: 'Image',
    downloaded: 'saved on this phone',
    emptyTitle: 'No documents yet',
    emptyMessage: 'The warranty card and the handover report will appear here.',
  },
};
