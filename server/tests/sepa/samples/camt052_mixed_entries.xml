<?xml version="1.0" encoding="UTF-8"?>
<ns:Document xmlns:ns="urn:iso:std:iso:20022:tech:xsd:camt.052.001.02">
  <ns:BkToCstmrAcctRpt>
    <ns:Rpt>
      <ns:Ntry>
        <ns:Amt Ccy="EUR">164.00</ns:Amt>
        <ns:CdtDbtInd>CRDT</ns:CdtDbtInd>
        <ns:NtryDtls><ns:Btch><ns:PmtInfId>RB-0000000000000A</ns:PmtInfId></ns:Btch></ns:NtryDtls>
      </ns:Ntry>
      <ns:Ntry>
        <ns:Amt Ccy="EUR">40.00</ns:Amt>
        <ns:CdtDbtInd>DBIT</ns:CdtDbtInd>
        <ns:BkTxCd><ns:Domn><ns:Fmly><ns:Cd>RCDT</ns:Cd></ns:Fmly></ns:Domn></ns:BkTxCd>
        <ns:NtryDtls>
          <ns:TxDtls><ns:RtrInf><ns:Rsn><ns:Cd>AC04</ns:Cd></ns:Rsn></ns:RtrInf></ns:TxDtls>
        </ns:NtryDtls>
      </ns:Ntry>
      <ns:Ntry>
        <ns:Amt Ccy="EUR">75.00</ns:Amt>
        <ns:CdtDbtInd>DBIT</ns:CdtDbtInd>
        <ns:RvslInd>true</ns:RvslInd>
        <ns:BookgDt><ns:Dt>2027-01-15</ns:Dt></ns:BookgDt>
        <ns:NtryDtls>
          <ns:TxDtls><ns:Refs><ns:MndtId>RM-0000000000000A</ns:MndtId></ns:Refs></ns:TxDtls>
        </ns:NtryDtls>
      </ns:Ntry>
    </ns:Rpt>
  </ns:BkToCstmrAcctRpt>
</ns:Document>
