from dataclasses import dataclass

from haulbook.companies.models import Language


def _sanitize_header(text: str) -> str:
    """Remove line breaks, and split `=?`, which starts an encoded word that can decode to one."""
    return " ".join(text.split()).replace("=?", "= ?")


@dataclass(frozen=True)
class MailText:
    subject: str
    body: str

    def format(self, **values: object) -> "MailText":
        return MailText(_sanitize_header(self.subject.format(**values)), self.body.format(**values))


RESET_CODE_TEMPLATES = {
    Language.EN: MailText(
        "Your Haulbook password reset code",
        "Enter this code in Haulbook to set a new password:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. If you did not ask for it, you can ignore this email.\n",
    ),
    Language.JA: MailText(
        "【Haulbook】パスワード再設定の確認コード",
        "Haulbookで次のコードを入力し、新しいパスワードを設定してください。\n\n{code}\n\n"
        "コードは{minutes}分間、1回のみ有効です。お心当たりがない場合は、このメールを破棄してください。\n",
    ),
}

PRE_DUTY_ALCOHOL_TEMPLATES = {
    Language.EN: MailText(
        "Alcohol detected before duty: {driver_name}",
        "{driver_name} recorded {reading} mg/L at the pre-duty roll-call.\n\n"
        "Time: {time}\nVehicle: {vehicle_plate}\n\n"
        "Starting work is blocked. Review the roll-call in Haulbook, where you can allow a re-test.\n",
    ),
    Language.JA: MailText(
        "【Haulbook】業務前点呼でアルコール検知：{driver_name}",
        "{driver_name}さんの業務前点呼で {reading} mg/L が記録されました。\n\n"
        "日時：{time}\n車両：{vehicle_plate}\n\n"
        "業務は開始できません。Haulbookで点呼記録を確認してください。再測定の許可もできます。\n",
    ),
}

POST_DUTY_ALCOHOL_TEMPLATES = {
    Language.EN: MailText(
        "Alcohol detected after duty: {driver_name}",
        "{driver_name} recorded {reading} mg/L at the post-duty roll-call.\n\n"
        "Time: {time}\nVehicle: {vehicle_plate}\n\nReview the roll-call in Haulbook.\n",
    ),
    Language.JA: MailText(
        "【Haulbook】業務後点呼でアルコール検知：{driver_name}",
        "{driver_name}さんの業務後点呼で {reading} mg/L が記録されました。\n\n"
        "日時：{time}\n車両：{vehicle_plate}\n\nHaulbookで点呼記録を確認してください。\n",
    ),
}

NG_ITEM_TEMPLATES = {
    Language.EN: MailText(
        "Inspection NG: {vehicle_plate}",
        "{driver_name} marked these inspection items NG:\n\n{items}\n\n"
        "Time: {time}\nVehicle: {vehicle_plate}\n\n"
        "Open the vehicle in Haulbook to see its defects and record the repair.\n",
    ),
    Language.JA: MailText(
        "【Haulbook】日常点検で異状：{vehicle_plate}",
        "{driver_name}さんの日常点検で、次の項目が「否」でした。\n\n{items}\n\n"
        "日時：{time}\n車両：{vehicle_plate}\n\nHaulbookで車両の不具合を確認し、対応を記録してください。\n",
    ),
}

LONG_SHIFT_TEMPLATES = {
    Language.EN: MailText(
        "Shift open for over {hours} hours: {driver_name}",
        "{driver_name} started work over {hours} hours ago, and the shift is still open.\n\n"
        "Started: {time}\nVehicle: {vehicle_plate}\n\n"
        "Check with the driver. If they forgot End work, close the shift from its report in Haulbook.\n",
    ),
    Language.JA: MailText(
        "【Haulbook】業務開始から{hours}時間経過：{driver_name}",
        "{driver_name}さんの業務が、開始から{hours}時間を過ぎても終了していません。\n\n"
        "開始：{time}\n車両：{vehicle_plate}\n\n"
        "本人に状況を確認してください。終了の押し忘れは、Haulbookの日報から終了できます。\n",
    ),
}
