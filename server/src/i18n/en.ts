// A code comes first in its text, because an SMS gateway truncates what exceeds its part limit.
export const en = {
  otpSubject: 'Your Plotside code',
  otpText: '{{code}} is your Plotside code. It lasts {{minutes}} minutes. Do not share it.',
  inviteSubject: 'Your invite to Plotside',
  inviteCode: '{{code}} is your Plotside invite code.',
  inviteReason_farmer: '{{inviter}} invites you to get advice on your crops.',
  inviteReason_technician: '{{inviter}} invites you to join as a technician.',
  inviteReason_admin: '{{inviter}} invites you to join as an admin.',
  inviteReason_expert: 'You are invited to join the expert panel.',
  inviteInstruction: 'Enter the code in the app within {{days}} days, or open {{link}}',

  advisor_technician: 'Your technician',
  advisor_panel: 'The expert panel',
  unnamedFarmer: 'A farmer',
  sent_text: '{{sender}} sent a message',
  sent_photo: '{{sender}} sent a photo',
  sent_voice: '{{sender}} sent a voice note',
  sent_recommendation: '{{sender}} sent a recommendation',
  sent_treatmentUpdate: '{{sender}} completed a treatment',
  sentSeveral: '{{sender}} sent {{messageCount}} messages',
  plotClosed_technician: 'Closed by your technician',
  plotClosed_panel: 'Closed by the expert panel',
  withdrawn: '{{sender}} withdrew a recommendation. Do not apply it.',
  corrected: '{{sender}} corrected a recommendation. Read it before you apply anything.',
};

export type Translations = typeof en;
