export const calendarTexts = {
  monthlyOrByWeeks: 'A center meets either monthly or every few weeks. Choose one.',
  noMeetingThatDay: 'The center has no regular meeting on that day.',
  meetingHeld: 'This meeting already has a sheet, so it cannot be moved or called off.',
  meetingAlreadyChanged:
    "This meeting has already been moved or called off. See the center's calendar.",
  tooLongAgo: 'Only the administrator can change a day that is more than {{days}} days back.',
  movedNowhere: "That is the meeting's regular day. Choose another.",
  movedToHoliday: 'That day is a holiday ({{name}}). Choose another.',
  movedToSheet: 'That day already has a sheet. If it replaced this meeting, call the meeting off.',
  movedTooFar:
    'Choose a day between the meetings before and after this one. To skip it, call it off.',
};
