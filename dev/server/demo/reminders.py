from dataclasses import replace

from dev.server.demo.company import DemoCompany
from dhuri.core.messaging import MessageRejectedError
from dhuri.core.permissions import RoleKey
from dhuri.parties.parties import update_party
from dhuri.parties.schemas import PartyUpdate
from dhuri.reminders.jobs import deliver_company_messages, queue_company_reminders

# (email_opt_in, sms_opt_in)
OPT_INS = {
    "Sagar Tractors": (True, True),
    "Deccan Pumps": (True, False),
    "Narmada Trailers": (False, True),
    "Kaveri Farm Machines": (True, False),
    "Malwa Auto Spares": (True, True),
}
REJECTED_ADDRESS = "accounts@malwa.example"


class DemoSender:
    """Sends nothing, and rejects one address so that the delivery log has a failure."""

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        if recipient == REJECTED_ADDRESS:
            raise MessageRejectedError("The mail server replied: Mailbox unavailable")

    def send_sms(self, phone: str, body: str) -> None:
        pass


def load_reminders(demo: DemoCompany) -> None:
    for name, (email_opt_in, sms_opt_in) in OPT_INS.items():
        body = PartyUpdate(email_opt_in=email_opt_in, sms_opt_in=sms_opt_in)
        demo.run_service(update_party, demo.party_ids[name], body)
    runtime = replace(demo.runtime, mail_sender=DemoSender(), sms_gateway=DemoSender())
    company_id = demo.callers[RoleKey.OWNER].company_id
    queue_company_reminders(runtime, company_id)
    deliver_company_messages(runtime, company_id)
