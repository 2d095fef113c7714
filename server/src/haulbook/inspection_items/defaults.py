from haulbook.companies.models import Company, Language
from haulbook.inspection_items.models import InspectionItem

# 自動車点検基準, table 1.
DEFAULT_LABELS = [
    {Language.EN: "Brake pedal travel and effect", Language.JA: "ブレーキ・ペダルの踏みしろ・効き"},
    {Language.EN: "Brake fluid level", Language.JA: "ブレーキ液の量"},
    {Language.EN: "Air pressure build-up", Language.JA: "空気圧力の上がり具合"},
    {Language.EN: "Brake valve exhaust sound", Language.JA: "ブレーキ・バルブの排気音"},
    {Language.EN: "Parking brake lever travel", Language.JA: "駐車ブレーキ・レバーの引きしろ"},
    {Language.EN: "Tyre pressure", Language.JA: "タイヤの空気圧"},
    {Language.EN: "Tyre cracks and damage", Language.JA: "タイヤの亀裂・損傷"},
    {Language.EN: "Abnormal tyre wear", Language.JA: "タイヤの異状な摩耗"},
    {Language.EN: "Tread depth", Language.JA: "タイヤの溝の深さ"},
    {Language.EN: "Wheel mounting", Language.JA: "ディスク・ホイールの取付状態"},
    {Language.EN: "Battery fluid level", Language.JA: "バッテリの液量"},
    {Language.EN: "Coolant level", Language.JA: "冷却水の量"},
    {Language.EN: "Fan belt tension and damage", Language.JA: "ファン・ベルトの張り・損傷"},
    {Language.EN: "Engine oil level", Language.JA: "エンジン・オイルの量"},
    {Language.EN: "Engine starting and noise", Language.JA: "原動機のかかり具合・異音"},
    {Language.EN: "Low-speed running and acceleration", Language.JA: "低速・加速の状態"},
    {Language.EN: "Lamps and indicators", Language.JA: "灯火装置・方向指示器"},
    {Language.EN: "Washer fluid and spray", Language.JA: "ウォッシャの液量・噴射状態"},
    {Language.EN: "Wiper action", Language.JA: "ワイパーの払拭状態"},
    {Language.EN: "Water in the air tank", Language.JA: "エア・タンクの凝水"},
    {Language.EN: "Parts found faulty on the previous run", Language.JA: "前回の運行で異状が認められた箇所"},
]


def build_default_items(company: Company) -> list[InspectionItem]:
    return [
        InspectionItem(company_id=company.id, label=labels[company.language], order=index)
        for index, labels in enumerate(DEFAULT_LABELS)
    ]
