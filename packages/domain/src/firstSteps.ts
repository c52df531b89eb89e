/** Which of a company's set-up steps are complete. */
export interface FirstSteps {
  hasSite: boolean;
  hasSignedAudit: boolean;
  hasWorkers: boolean;
  hasPublishedMatrix: boolean;
  hasHoursWorked: boolean;
  /** The organization has a second user or has sent an invite. */
  hasTeam: boolean;
}
